@import '../../web/src/page.css';

* {
  scrollbar-width: none;
}

.date-picker {
  margin: auto;
  padding: 20px;
  border-radius: 20px;
  background: Canvas;
  color: CanvasText;
  box-shadow: 0 0 0 100vmax rgb(0 0 0 / 50%);
  font:
    15px Inter-SemiBold,
    sans-serif;
  text-align: right;

  label {
    display: grid;
    gap: 12px;
    text-align: left;
  }

  input {
    width: 240px;
    padding: 12px;
    border: 1px solid GrayText;
    border-radius: 12px;
  }

  button {
    margin: 8px 0 -8px;
    padding: 14px 12px;
  }
}
