<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:pivotX="48" android:pivotY="69" android:rotation="-44">
        <path android:pathData="@string/logo_stalk_path" android:fillColor="@color/logo" android:fillAlpha="0.6" />
    </group>
    <group android:pivotX="48" android:pivotY="69" android:rotation="44">
        <path android:pathData="@string/logo_stalk_path" android:fillColor="@color/logo" android:fillAlpha="0.6" />
    </group>
    <group android:pivotX="48" android:pivotY="69" android:rotation="-22">
        <path android:pathData="@string/logo_stalk_path" android:fillColor="@color/logo" android:fillAlpha="0.8" />
    </group>
    <group android:pivotX="48" android:pivotY="69" android:rotation="22">
        <path android:pathData="@string/logo_stalk_path" android:fillColor="@color/logo" android:fillAlpha="0.8" />
    </group>
    <group android:pivotX="48" android:pivotY="69" android:rotation="0">
        <path android:pathData="@string/logo_stalk_path" android:fillColor="@color/logo" android:fillAlpha="1" />
    </group>
</vector>
