/** A browser stacks dialogs by itself. */
export function useDialogTurn(): boolean {
  return true;
}
