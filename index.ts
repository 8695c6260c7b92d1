import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/app';
import { releaseDependencies } from '@/app/release-dependencies';

registerRootComponent(() => createElement(App, { dependencies: releaseDependencies }));
