<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/brand_header" />
    <item
        android:width="200dp"
        android:height="200dp"
        android:drawable="@drawable/splash_mark"
        android:gravity="center" />
</layer-list>
