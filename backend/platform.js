const OLDEST_NODE = [20, 19];

// Where the routing engine has a build.
const SUPPORTED = ['linux x64', 'linux arm64', 'darwin arm64'];

const thisMachine = () => ({
  node: process.versions.node,
  platform: process.platform,
  arch: process.arch,
  hasGlibc: Boolean(process.report.getReport().header.glibcVersionRuntime),
});

/** Why the server cannot run here, or null. */
export function platformProblem({ node, platform, arch, hasGlibc } = thisMachine()) {
  const [major, minor] = node.split('.').map(Number);
  if (major < OLDEST_NODE[0] || (major === OLDEST_NODE[0] && minor < OLDEST_NODE[1])) {
    return `Convoy needs Node ${OLDEST_NODE.join('.')} or newer, and this is ${node}.`;
  }
  const withoutGlibc = platform === 'linux' && !hasGlibc;
  if (SUPPORTED.includes(`${platform} ${arch}`) && !withoutGlibc) return null;
  return (
    `Convoy's routing engine has no build for ${platform} ${arch}${withoutGlibc ? ' without glibc' : ''}. ` +
    'It runs on Linux with glibc (x64 or arm64) and on Apple-silicon Macs. ' +
    'Elsewhere, use the Dockerfile, or WSL on Windows.'
  );
}
