<!-- Drawn from assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="54"
    android:viewportHeight="54">
    <group android:translateX="-27" android:translateY="-26">
        <path
            android:pathData="M66.9,37.45 A21,21 0 1 1 33.72,48.56 M45,54.8 l6.3,6.3 L63.2,49"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="5.5"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M36.2,40.5 a1.7,1.7 0 1 0 3.4,0 a1.7,1.7 0 1 0 -3.4,0 z"
            android:fillColor="#FFFFFF"
            android:fillAlpha="0.6" />
        <path
            android:pathData="M41.8,35.8 a1.7,1.7 0 1 0 3.4,0 a1.7,1.7 0 1 0 -3.4,0 z"
            android:fillColor="#FFFFFF"
            android:fillAlpha="0.6" />
        <path
            android:pathData="M49,33 a5,5 0 1 0 10,0 a5,5 0 1 0 -10,0 z"
            android:fillColor="#FFFFFF" />
    </group>
</vector>
