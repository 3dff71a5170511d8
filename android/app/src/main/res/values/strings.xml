<resources>
    <string name="app_name">Sheaf</string>
    <!-- The path of src/components/Logo.js. -->
    <string name="logo_stalk_path" translatable="false">M48,4 C54.5,14 56,24 49.8,32 V87.2 a1.8,1.8 0 0 1 -3.6,0 V32 C40,24 41.5,14 48,4 Z</string>
</resources>
