@import '../../web/src/page.css';

* {
  scrollbar-width: none;
}
