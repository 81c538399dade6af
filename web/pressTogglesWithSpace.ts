const TOGGLES = 'div[role=radio], div[role=checkbox], div[role=switch]';

/** react-native-web presses only buttons with the space bar; keyboard users expect it of toggles too. */
export function pressTogglesWithSpace(): void {
  document.addEventListener('keydown', (event) => {
    const { key, target } = event;
    if (key !== ' ' || !(target instanceof HTMLElement) || !target.matches(TOGGLES)) return;
    event.preventDefault();
    target.click();
  });
}
