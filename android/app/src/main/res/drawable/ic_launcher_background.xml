<!-- Drawn from assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M0,0 h108 v108 H0 z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:type="linear"
                android:startX="18"
                android:startY="18"
                android:startColor="#1A508C"
                android:endX="90"
                android:endY="90"
                android:endColor="#0D3B66" />
        </aapt:attr>
    </path>
    <path
        android:pathData="M52,20 a36,36 0 1 0 72,0 a36,36 0 1 0 -72,0 z"
        android:fillColor="#FFFFFF"
        android:fillAlpha="0.05" />
    <path
        android:pathData="M66,20 a22,22 0 1 0 44,0 a22,22 0 1 0 -44,0 z"
        android:fillColor="#FFFFFF"
        android:fillAlpha="0.05" />
</vector>
