import AsyncStorage from '@react-native-async-storage/async-storage';
import { runInThisContext } from 'node:vm';
import { deleteSandbox } from '../fakes/device/sandbox';
import { resetNetInfo } from '../fakes/modules/netInfo';

// The preset replaces `fetch` with a stub. Node's own is a global of the context outside Jest's.
globalThis.fetch = runInThisContext('fetch');

afterEach(async () => {
    resetNetInfo();
    deleteSandbox();
    await AsyncStorage.clear();
});
