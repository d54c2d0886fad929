// MMKV uses its in-memory store under Jest but still imports Nitro.
jest.mock('react-native-nitro-modules', () => ({}));
