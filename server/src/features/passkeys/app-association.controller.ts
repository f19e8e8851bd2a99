import { Controller, Get, Inject } from '@nestjs/common';
import { z } from 'zod';
import { CONFIG, type ServerConfig } from '../../config';
import { Public } from '../../http/access';
import { Responds } from '../../http/responds';

const appleAssociationSchema = z.object({
  webcredentials: z.object({ apps: z.array(z.string()) }),
});

const assetLinksSchema = z.array(
  z.object({
    relation: z.array(z.string()),
    target: z.object({
      namespace: z.literal('android_app'),
      package_name: z.string(),
      sha256_cert_fingerprints: z.array(z.string()),
    }),
  }),
);

/** Tells iOS and Android which apps may use the passkeys of this host. */
@Controller('.well-known')
@Public()
export class AppAssociationController {
  constructor(@Inject(CONFIG) private readonly config: ServerConfig) {}

  @Get('apple-app-site-association')
  @Responds(200, appleAssociationSchema)
  getAppleAssociation(): z.infer<typeof appleAssociationSchema> {
    return { webcredentials: { apps: this.config.IOS_APP_IDS } };
  }

  @Get('assetlinks.json')
  @Responds(200, assetLinksSchema)
  getAssetLinks(): z.infer<typeof assetLinksSchema> {
    const { ANDROID_APP_ID, ANDROID_CERT_FINGERPRINTS } = this.config;
    if (ANDROID_CERT_FINGERPRINTS.length === 0) {
      return [];
    }
    return [
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_APP_ID,
          sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
        },
      },
    ];
  }
}
