import type { SearchKeys } from './searchKeys';

export function watchSearchKeys(areaId: string, keys: SearchKeys): () => void {
  function actionFor(key: string, target: Element): (() => void) | undefined {
    if (target.closest('[aria-modal]')) return;
    if (key === '/') return target.closest('input, textarea') ? undefined : keys.focus;
    if (target !== document.body && !document.getElementById(areaId)?.contains(target)) return;
    if (key === 'ArrowDown') return () => keys.move(1);
    if (key === 'ArrowUp') return () => keys.move(-1);
    if (key === 'Escape') return keys.clear;
  }
  function onKey(event: KeyboardEvent) {
    if (event.isComposing || event.ctrlKey || event.metaKey || event.altKey) return;
    const action = actionFor(event.key, event.target as Element);
    if (!action) return;
    event.preventDefault();
    action();
  }
  // Captured, because react-native-web's inputs keep their keys from bubbling.
  document.addEventListener('keydown', onKey, true);
  return () => document.removeEventListener('keydown', onKey, true);
}
