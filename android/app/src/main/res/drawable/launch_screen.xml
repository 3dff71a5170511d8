<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/header_start" />
    <item android:drawable="@drawable/logo" android:gravity="center" android:width="120dp" android:height="120dp" />
</layer-list>
