import type { Page } from 'playwright-core';

export interface SceneTools {
  page: Page;
  /** Waits for images and animations, and saves `app-{name}.png`. */
  capture: (name: string) => Promise<void>;
  /** Presses the visible control with this name. */
  press: (name: string | RegExp, role?: 'button' | 'checkbox' | 'link' | 'tab') => Promise<void>;
  fill: (label: string, text: string) => Promise<void>;
  waitForText: (text: string | RegExp) => Promise<void>;
  /** Signs in on a second phone, whose browser context the scene closes. */
  openOtherPhone: (login: Scene['login']) => Promise<SceneTools>;
}

/** One visit to the app, in a browser context of its own. It must not change the seed's data. */
export interface Scene {
  name: string;
  /** `new` signs up a new account. Without a login, the scene starts at sign-in. */
  login?: { email: string; password: string } | 'new';
  colorScheme?: 'light' | 'dark';
  language?: 'en' | 'ko';
  width?: number;
  run: (tools: SceneTools) => Promise<void>;
}
