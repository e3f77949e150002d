import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** The number of components between a DOM element and the `Text` that renders it, at most. */
const MAX_TEXT_DEPTH = 5;

/** react-native-web drops the font scaling props, so they are read from React's tree. */
function getMaxScale(element: HTMLElement): number {
  let fiber: Fiber | null | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  )?.[1];
  for (let depth = 0; fiber && depth < MAX_TEXT_DEPTH; depth++, fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false || maxFontSizeMultiplier) {
      return maxFontSizeMultiplier ?? 1;
    }
  }
  // Text without a limit belongs to the navigation header, which a phone does not scale.
  return 1;
}

/** Simulates the system's text size setting, which a browser does not have. */
export function simulateTextScale(scale: number): void {
  const scaledFontSizes = new WeakMap<HTMLElement, string>();

  function scaleElement(element: HTMLElement): void {
    if (scaledFontSizes.get(element) === element.style.fontSize) {
      return;
    }
    const factor = Math.min(scale, getMaxScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
    element.style.lineHeight =
      lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * factor}px`;
    scaledFontSizes.set(element, element.style.fontSize);
  }

  Object.assign(Dimensions.get('window'), { fontScale: scale });
  Dimensions.addEventListener('change', () =>
    Object.assign(Dimensions.get('window'), { fontScale: scale }),
  );
  new MutationObserver(() =>
    document
      .querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] > span[style*=font-size]')
      .forEach(scaleElement),
  ).observe(document.body, {
    childList: true,
    subtree: true,
  });
}
