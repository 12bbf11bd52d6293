<?xml version="1.0" encoding="utf-8"?>
<!-- The mark, inside the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="90"
    android:viewportHeight="90">
    <group android:translateX="28" android:translateY="30">
        <path android:fillColor="#FFFFFF" android:pathData="M0,6 A16,16 0 0 1 16,22 V30 A16,16 0 0 1 0,14 Z" />
        <path android:fillColor="#CDEB8B" android:pathData="M34,0 A16,16 0 0 0 18,16 V30 A16,16 0 0 0 34,14 Z" />
    </group>
</vector>
