<!-- The outline keeps the stalks visible at status bar size. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:pivotX="48" android:pivotY="69" android:rotation="-44">
        <path android:pathData="@string/logo_stalk_path" android:fillColor="#FFFFFF" android:strokeColor="#FFFFFF" android:strokeWidth="2.5" />
    </group>
    <group android:pivotX="48" android:pivotY="69" android:rotation="44">
        <path android:pathData="@string/logo_stalk_path" android:fillColor="#FFFFFF" android:strokeColor="#FFFFFF" android:strokeWidth="2.5" />
    </group>
    <group android:pivotX="48" android:pivotY="69" android:rotation="-22">
        <path android:pathData="@string/logo_stalk_path" android:fillColor="#FFFFFF" android:strokeColor="#FFFFFF" android:strokeWidth="2.5" />
    </group>
    <group android:pivotX="48" android:pivotY="69" android:rotation="22">
        <path android:pathData="@string/logo_stalk_path" android:fillColor="#FFFFFF" android:strokeColor="#FFFFFF" android:strokeWidth="2.5" />
    </group>
    <group android:pivotX="48" android:pivotY="69" android:rotation="0">
        <path android:pathData="@string/logo_stalk_path" android:fillColor="#FFFFFF" android:strokeColor="#FFFFFF" android:strokeWidth="2.5" />
    </group>
</vector>
