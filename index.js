import { registerApp } from './bootstrap/registerApp';
import { createDeviceServices } from './device/createDeviceServices';

registerApp(createDeviceServices());
