import type { KeepAwakeService } from '../../services/keepAwake/keepAwake';
import { createDevStore } from '../devStore';

export const keepAwakeStore = createDevStore<{ tags: string[] }>('keepAwake', { tags: [] });

// A wake lock does not outlive the process, so the stored tags are discarded on reload.
keepAwakeStore.setState({ tags: [] });

export const devKeepAwake: KeepAwakeService = {
  activate: (tag) => keepAwakeStore.setState(({ tags }) => ({ tags: [...tags, tag] })),
  deactivate: (tag) =>
    keepAwakeStore.setState(({ tags }) => ({ tags: tags.filter((other) => other !== tag) })),
};
