import { startDeviceApp } from './src/start-device-app';

startDeviceApp({ appToken: process.env.EXPO_PUBLIC_SOCRATA_APP_TOKEN });
