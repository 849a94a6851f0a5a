<resources>
    <color name="page">#0F1115</color>
</resources>
