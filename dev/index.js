// Must be the first import, for Fast Refresh in a browser.
import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { registerApp } from '../bootstrap/registerApp';
import { createDemoStorage } from './sampleData/createDemoStorage';

// Each set is required only where it runs: the other one's modules throw at import.
function createPlatformServices() {
  return Platform.OS === 'web'
    ? require('./browser/createBrowserServices').createBrowserServices()
    : require('../device/createDeviceServices').createDeviceServices();
}

const services = createPlatformServices();
const isDemo = process.env.EXPO_PUBLIC_DEMO === '1';

registerApp(
  isDemo ? { ...services, storage: createDemoStorage(services.storage, new Date()) } : services,
);
