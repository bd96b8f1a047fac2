const UNLISTED = { schema: { hide: true }, config: { public: true } };

/** Tells iOS and Android which app may open this server's invite links. Without its settings, a file is not served. */
export default async function appLinks(app) {
  const { appleAppId, androidAppId, androidCertSha256 } = app.config;

  if (appleAppId) {
    app.get('/.well-known/apple-app-site-association', UNLISTED, async () => ({
      applinks: { details: [{ appIDs: [appleAppId], components: [{ '/': '/join/*' }] }] },
    }));
  }

  if (androidAppId) {
    app.get('/.well-known/assetlinks.json', UNLISTED, async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidAppId,
          sha256_cert_fingerprints: androidCertSha256,
        },
      },
    ]);
  }
}
