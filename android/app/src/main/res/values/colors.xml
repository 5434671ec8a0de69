<resources>
    <color name="accent">@color/navy</color>
    <color name="navy">#1A508C</color>
    <color name="page">#F8F9FB</color>
</resources>
