import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/App';
import { phoneServices } from '@/device';

registerRootComponent(() => createElement(App, { services: phoneServices }));
