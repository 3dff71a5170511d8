<!-- These mirror the light theme in src/theme/colors.js. -->
<resources>
    <color name="header_start">#1E3A18</color>
    <color name="header_end">#33592A</color>
    <color name="primary">#3F7330</color>
    <color name="logo">#EBC877</color>
</resources>
