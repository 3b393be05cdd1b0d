import { startDeviceApp } from '../../src/start-device-app';
import { createLoopbackEndpoints } from '../portal/endpoints';

const fakeCityUrl = process.env.EXPO_PUBLIC_FAKE_CITY_URL;
if (!fakeCityUrl)
  throw new Error('EXPO_PUBLIC_FAKE_CITY_URL is not set. Start this entry with `npm run dev:device`.');

startDeviceApp({ endpoints: createLoopbackEndpoints(fakeCityUrl) });
