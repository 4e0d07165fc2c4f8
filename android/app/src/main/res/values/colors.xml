<resources>
    <color name="brand">#2563EB</color>
    <color name="accent">#2563EB</color>
    <color name="page">#FAFBFC</color>
</resources>
