import AsyncStorage from '@react-native-async-storage/async-storage';
import { runInThisContext } from 'node:vm';
import { Platform } from 'react-native';
import { deleteSandbox } from '../fakes/device/sandbox';
import { resetNetInfo } from '../fakes/modules/netInfo';

// The preset replaces `fetch` with a stub. Node's own is a global of the context outside Jest's.
globalThis.fetch = runInThisContext('fetch');

// expo-router reads this variable, which Babel inlines and Sucrase does not.
Object.assign(process.env, { EXPO_OS: Platform.OS });

// React records a stack trace for each element. Jest's limit of 100 frames slows rendering.
Error.stackTraceLimit = 10;

// Not `afterEach`, which would run while the app of the finished test can still write.
beforeEach(async () => {
    resetNetInfo();
    await deleteSandbox();
    await AsyncStorage.clear();
});

afterAll(deleteSandbox);
