<resources>
    <color name="brand">#6D1FC9</color>
    <color name="page">#F5F4F0</color>
</resources>
