<resources>
    <style name="BaseAppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:forceDarkAllowed">false</item>
        <item name="android:statusBarColor">@color/header_start</item>
        <!-- Visible from launch until React Native draws its first frame. -->
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="colorAccent">@color/primary</item>
    </style>

    <style name="AppTheme" parent="BaseAppTheme" />
</resources>
