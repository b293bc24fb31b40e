# Exports the Android and iOS bundles and compiles them to Hermes bytecode.
# React Native has no Hermes compiler for Linux on Arm.
[ "$(uname -sm)" = 'Linux aarch64' ] && set -- --no-bytecode
EXPO_OFFLINE=1 exec expo export --platform android --platform ios --no-minify --output-dir .expo/native-bundles "$@"
