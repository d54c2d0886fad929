/** The screen stays on while any tag is active. */
export interface KeepAwakeService {
  activate(tag: string): void;
  deactivate(tag: string): void;
}
