const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The web build inlines the app's config into a cached module.
config.cacheVersion = JSON.stringify([require("./app.json"), process.env.AUDIO_PACK_URL]);

module.exports = config;
