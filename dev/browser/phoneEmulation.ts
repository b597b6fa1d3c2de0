import { router } from 'expo-router';
import { BackHandler, Dimensions } from 'react-native';

// Registers the text styles that emulateFontScale rewrites.
import '@/theme/typography';

const PHONE_STYLESHEET = `
  body { background: #5B6270 !important; }
  #root { max-width: 430px; margin: 0 auto; overflow: hidden; }
  input, textarea { outline: none; }
  /* On a phone, a covered screen keeps its layout. Without one, a list measures its rows as 0 high. */
  #root [aria-hidden=true][style*='display: none'] { display: flex !important; visibility: hidden; }
`;

export function appendStylesheet(css: string): void {
  document.head.append(Object.assign(document.createElement('style'), { textContent: css }));
}

/** Maps Escape to Android's back button, which react-native-web lacks. */
function emulateBackButton(): void {
  let handlers: (() => unknown)[] = [];
  BackHandler.addEventListener = (_eventName, handler) => {
    const callHandler = handler as () => unknown;
    handlers = [callHandler, ...handlers];
    return { remove: () => (handlers = handlers.filter((candidate) => candidate !== callHandler)) };
  };
  const handleKey = ({ key }: KeyboardEvent): void => {
    if (key === 'Escape' && !handlers.some((handler) => handler()) && router.canGoBack())
      router.back();
  };
  window.addEventListener('keydown', handleKey, { capture: true });
}

/**
 * Scales text as the system setting does. The tab bar, the ring and the chart set
 * `allowFontScaling={false}`, which the DOM does not show, so they are exempted by role.
 */
function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = (dimension) => Object.assign(getDimensions(dimension), { fontScale });
  Dimensions.addEventListener('change', () => Dimensions.get('window'));

  appendStylesheet(
    `:root { --font-scale: ${fontScale} } [role=tablist], [role=img] { --font-scale: 1 }`,
  );
  const appStylesheet = document.querySelector<HTMLStyleElement>('#react-native-stylesheet')?.sheet;
  for (const rule of appStylesheet?.cssRules ?? []) {
    if (!(rule instanceof CSSStyleRule)) continue;
    for (const property of ['font-size', 'line-height']) {
      const value = rule.style.getPropertyValue(property);
      if (value.endsWith('px'))
        rule.style.setProperty(property, `calc(${value} * var(--font-scale))`);
    }
  }
}

export function emulatePhone(fontScale: number): void {
  appendStylesheet(PHONE_STYLESHEET);
  emulateBackButton();
  if (fontScale !== 1) emulateFontScale(fontScale);
}
