import type * as TestingLibrary from '@testing-library/react-native';

type Library = Pick<typeof TestingLibrary, 'fireEvent' | 'userEvent'>;
type Element = Parameters<Library['userEvent']['press']>[0];

/** Looks through the components that draw this host view. */
function takesLongPress({ parent }: Element): boolean {
  if (!parent || typeof parent.type === 'string') return false;
  return Boolean(parent.props.onLongPress) || takesLongPress(parent);
}

/** `userEvent` holds the finger down while React renders, so a slow render would make a long press. */
export async function tap({ fireEvent, userEvent }: Library, element: Element) {
  if (takesLongPress(element)) fireEvent.press(element);
  else await userEvent.press(element);
}
