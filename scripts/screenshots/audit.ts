/** Runs in the page. Returns a description of each control or text that is unnamed, too small or clipped. */
export function findLayoutProblems(): string[] {
  const MIN_TARGET_SIZE = 44;
  const CONTROL_SELECTOR =
    "button, input, textarea, [role=button], [role=link], [role=radio], [role=switch], [role=tab], [role=slider]";

  function findVisibleElements(selector: string): HTMLElement[] {
    return [...document.querySelectorAll<HTMLElement>(selector)].filter(
      (element) => element.checkVisibility() && !element.closest("[aria-hidden=true]"),
    );
  }

  const problems: string[] = [];
  for (const control of findVisibleElements(CONTROL_SELECTOR)) {
    const name = control.ariaLabel ?? control.innerText;
    // A phone draws its own back button.
    if (/(Go|,) back$/.test(name)) continue;
    // The box around a number input forwards presses to it.
    const target = control.matches("[tabindex] > input") ? (control.parentElement ?? control) : control;
    if (!/\w/.test(name)) problems.push(`Control has no accessible name: ${control.outerHTML.slice(0, 80)}`);
    if (Math.min(target.offsetWidth, target.offsetHeight) < MIN_TARGET_SIZE) {
      problems.push(`Control "${name}" measures ${target.offsetWidth} × ${target.offsetHeight}`);
    }
  }
  for (const text of findVisibleElements("[dir=auto]:not(input, textarea)")) {
    const isOffScreen = text.getBoundingClientRect().right > window.innerWidth && !text.closest("[role=radiogroup]");
    if (
      isOffScreen ||
      (text.scrollWidth > text.clientWidth + 1 && getComputedStyle(text).textOverflow !== "ellipsis")
    ) {
      problems.push(`Text overflows: "${text.innerText}"`);
    }
  }
  return problems;
}

/** Runs in the page. Returns the height by which the tallest visible scroll view exceeds its viewport. */
export function measureHiddenHeight(): number {
  const scrollViews = [...document.querySelectorAll("div")].filter(
    (element) => getComputedStyle(element).overflowY === "auto",
  );
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}
