<resources>
    <color name="brand">#5B5EEA</color>
</resources>
