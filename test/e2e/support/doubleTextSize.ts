/**
 * Runs in the page. Imitates a phone's 200% text size, which the browser lacks,
 * with the limits that the Text component sets for its largest variants.
 */
export function doubleTextSize() {
  const scalesByFontSize: Record<string, number> = {
    "38px": 1,
    "28px": 1.4,
    "21px": 1.6,
    "17px": 1.3,
  };
  const elements = document.querySelectorAll<HTMLElement>(
    ':is([dir="auto"], [dir="auto"] span, input):not([aria-hidden], [data-is-scaled])',
  );
  const styles = [...elements].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of styles) {
    const scale = scalesByFontSize[fontSize] ?? 2;
    element.dataset.isScaled = "true";
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}
