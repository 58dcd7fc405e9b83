<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="10.8" android:translateY="9.4" android:scaleX="0.8" android:scaleY="0.8">
        <path android:pathData="M27 47h22v7h27l5 4v14l-5 4H49v7H27z" android:fillColor="#FFFFFF" />
        <path android:pathData="M30 65h14M48 65h2M54 65h14M72 65h2" android:strokeColor="#124A9C" android:strokeWidth="1.5" />
        <path android:pathData="M49.8 53.2l3-20 19-3-3 20z" android:fillColor="#FFC629" />
    </group>
</vector>
