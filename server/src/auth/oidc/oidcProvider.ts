import Provider, { type Grant, interactionPolicy, type KoaContextWithOIDC } from 'oidc-provider';

import type { Context } from '../../context.js';
import { deriveKey } from '../../shared/config/deriveKey.js';
import { findActiveUser } from '../authentication.js';
import { createOidcAdapter } from './oidcAdapter.js';
import { CLIENT_ID, getClientMetadata, getIssuer, getSignInPath } from './oidcClient.js';
import { deriveSigningKeyPair } from './signingKey.js';

/** Long enough to reset a password in another browser and return to the sign-in form. */
const INTERACTION_LIFETIME_SECONDS = 60 * 60;
/** The provider's own state is needed only until `POST /auth/session` has redeemed the code. */
const GRANT_LIFETIME_SECONDS = 5 * 60;

function createInteractionPolicy(): interactionPolicy.DefaultPolicy {
  const policy = interactionPolicy.base();
  // The provider's cookie outlives a sign-out in the app, and must not sign the next person in.
  const alwaysLogin = new interactionPolicy.Check(
    'always_login',
    'Every authorization requires a login',
    ({ oidc }) => !oidc.result?.login
  );
  policy.get('login')?.checks.add(alwaysLogin);
  // The only client is first-party.
  policy.remove('consent');
  return policy;
}

async function createOpenIdGrant({ oidc }: KoaContextWithOIDC): Promise<Grant> {
  const grant = new oidc.provider.Grant({
    clientId: CLIENT_ID,
    accountId: oidc.account?.accountId,
  });
  grant.addOIDCScope('openid');
  await grant.save();
  return grant;
}

export function createOidcProvider(
  context: Context,
  renderErrorPage: () => Promise<string>
): Provider {
  const { config, database, logger } = context;
  const provider = new Provider(getIssuer(config), {
    adapter: (model) => createOidcAdapter(database, model),
    clients: [getClientMetadata(config)],
    clientBasedCORS: () => false,
    responseTypes: ['code'],
    scopes: ['openid'],
    jwks: { keys: [deriveSigningKeyPair(config).privateKey] },
    cookies: { keys: [deriveKey(config, 'oidc-cookie')] },
    features: {
      devInteractions: { enabled: false },
      dPoP: { enabled: false },
      pushedAuthorizationRequests: { enabled: false },
      resourceIndicators: { enabled: false },
      rpInitiatedLogout: { enabled: false },
      userinfo: { enabled: false },
    },
    interactions: {
      policy: createInteractionPolicy(),
      url: (_koaContext, interaction) => getSignInPath(interaction.uid),
    },
    loadExistingGrant: createOpenIdGrant,
    async findAccount(_koaContext, subject) {
      const user = await findActiveUser(context, subject);
      return user && { accountId: subject, claims: () => ({ sub: subject }) };
    },
    async renderError(koaContext) {
      koaContext.type = 'html';
      koaContext.body = await renderErrorPage();
    },
    ttl: {
      Interaction: INTERACTION_LIFETIME_SECONDS,
      // An interaction fails when the browser session in which it began has expired.
      Session: INTERACTION_LIFETIME_SECONDS,
      Grant: GRANT_LIFETIME_SECONDS,
      AuthorizationCode: GRANT_LIFETIME_SECONDS,
      AccessToken: GRANT_LIFETIME_SECONDS,
      IdToken: GRANT_LIFETIME_SECONDS,
    },
  });
  provider.proxy = true;
  provider.on('server_error', (_koaContext, error) =>
    logger.error({ err: error }, 'OpenID provider request failed')
  );
  return provider;
}
