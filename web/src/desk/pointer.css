/* What a mouse and a keyboard need to see, and a finger does not. */

/* The ring lies inside its control, where no card can clip it, and has two tones to show on any ground. */
:focus-visible:not(input:read-write, textarea, [tabindex='-1']) {
  outline: 2px solid rgb(var(--accent));
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px rgb(var(--surface));
}

[tabindex='-1']:focus-visible {
  outline: none;
}

/* A chip is drawn smaller than the area that takes its taps. */
button:has(> .rounded-full:only-child) {
  border-radius: 9999px;
}

@media (hover: hover) {
  :is(
      button,
      [role='tab'],
      [role='radio'],
      [role='checkbox'],
      [role='option'],
      [role='row'][tabindex]
    ):hover:not([aria-disabled='true']) {
    &:not(:has(> .rounded-full:only-child)),
    & > .rounded-full:only-child {
      background-image: linear-gradient(rgb(var(--accent) / 7%) 0 0);
    }
  }

  /* A row and its menu button take one tint between them. */
  .tinted-whole:has(> :first-child button:hover) {
    background-image: linear-gradient(rgb(var(--accent) / 7%) 0 0);

    & > :first-child > button {
      background-image: none !important;
    }
  }
}
