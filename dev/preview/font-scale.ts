import { Dimensions, type ScaledSize, type TextProps } from 'react-native';

// react-native-web has no font scale, so this applies one to the DOM as a phone does to its views.

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] *';
const SCALED_TEXT_CSS = `[data-font-size] {
  font-size: attr(data-font-size px) !important;
  line-height: attr(data-line-height px, normal) !important;
}`;

/** The part of React's internal node that is read here. */
interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web passes neither scaling prop to the DOM, so they are read from React's tree. */
function getMaxFontScale(element: Element): number {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber = entry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleTextElements(styleSheet: CSSStyleSheet, fontScale: number): void {
  styleSheet.disabled = true;
  const texts = Array.from(document.querySelectorAll<HTMLElement>(TEXT_SELECTOR), (element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of texts) {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    element.dataset.fontSize = String(parseFloat(fontSize) * scale);
    element.dataset.lineHeight = String(parseFloat(lineHeight) * scale);
  }
  styleSheet.disabled = false;
}

/** Stands in for the system's text size setting. Call it before the first render. */
export function applyFontScale(fontScale: number): void {
  const setWindowFontScale = ({ window }: { window: ScaledSize }): void => {
    window.fontScale = fontScale;
  };
  setWindowFontScale({ window: Dimensions.get('window') });
  Dimensions.addEventListener('change', setWindowFontScale);

  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(SCALED_TEXT_CSS);
  document.adoptedStyleSheets = [styleSheet];
  new MutationObserver(() => scaleTextElements(styleSheet, fontScale)).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['class', 'style'],
  });
}
