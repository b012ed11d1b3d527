const { existsSync } = require('node:fs');

const { chromium } = require('@playwright/test');
const { Launcher } = require('chrome-launcher');

/** CHROME_PATH, an installed Chrome or Chromium, or Playwright's own. */
function findBrowser() {
  const places = [process.env.CHROME_PATH, ...installed(), chromium.executablePath()];
  return places.find((place) => place && existsSync(place));
}

function installed() {
  try {
    return Launcher.getInstallations();
  } catch {
    // It throws where there is none.
    return [];
  }
}

module.exports = { findBrowser };
