import { registerRootComponent } from 'expo'
import { createElement } from 'react'

import { App } from '@/App'

import './covered-screens.css'
import { createBrowserServices } from './services'

void createBrowserServices().then(services => {
  registerRootComponent(() => createElement(App, { services }))
})
