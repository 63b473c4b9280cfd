const PHONE_STYLES = `
  /* A multiline input grows with its text. */
  textarea { field-sizing: content }

  /* A covered screen keeps its layout, which the web stack's "display: none" would discard. */
  [aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    content-visibility: hidden;
  }
`;

/** Makes the browser lay out as a phone does. */
export function addPhoneStyles() {
  document.head.insertAdjacentHTML('beforeend', `<style>${PHONE_STYLES}</style>`);
}
