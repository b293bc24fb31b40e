const DISABLED_FEATURES = [
  // For each context, Chromium otherwise renders the address bar's popups and starts spare renderers.
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,SpareRendererForSitePerProcess',
  // Chromium reads only the last --disable-features, so these repeat Playwright's defaults.
  'AimEnabled,AvoidCorsURLLoaderRestartOnRedirect,AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose,HttpsFirstBalancedModeAutoEnable,HttpsUpgrades,LensOverlay,MediaRouter',
  'NetworkTimeServiceQuerying,OptimizationHints,PaintHolding,PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView,TcpPortRandomizationWin,ThirdPartyStoragePartitioning',
].join();

/** Without a GPU, software compositing takes less CPU time than an emulated one. */
export const CHROMIUM_ARGUMENTS = ['--disable-gpu', `--disable-features=${DISABLED_FEATURES}`];
