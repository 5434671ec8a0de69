<resources>
    <color name="accent">#8AB8F0</color>
    <color name="page">#0B1220</color>
</resources>
