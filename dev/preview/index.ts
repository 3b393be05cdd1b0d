import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';

import { registerApp } from '../../src/register-app';
import { PreviewFrame } from './frame/preview-frame';
import { createPreviewServices } from './preview-services';

const MIN_FRAME_WINDOW_WIDTH = 720;

// A wide window shows the frame, which loads this same page in a phone-sized iframe.
if (window === window.top && window.innerWidth >= MIN_FRAME_WINDOW_WIDTH) {
  registerRootComponent(PreviewFrame);
} else {
  registerApp(createPreviewServices);
}
