const {withGradleProperties} = require('expo/config-plugins');
const {replaceOnce} = require('./Editing');

/** Gives Gradle more than the template's 512 MB of metaspace, which a release build with KSP runs out of. */
module.exports = function withGradleMemory(config) {
  return withGradleProperties(config, (mod) => {
    const jvm = mod.modResults.find(({key}) => key === 'org.gradle.jvmargs');
    jvm.value = replaceOnce(jvm.value, '-Xmx2048m -XX:MaxMetaspaceSize=512m', '-Xmx4096m -XX:MaxMetaspaceSize=2048m');
    return mod;
  });
};
