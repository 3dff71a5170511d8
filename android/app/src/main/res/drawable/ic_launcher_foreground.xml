<!-- The inset keeps the logo inside every launcher's mask. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/logo"
    android:inset="26%" />
