/**
 * Why the server refused a request, or could not answer it.
 * @typedef {'invalid_request' | 'not_found' | 'rate_limited'
 *   | 'unauthorized' | 'invalid_identity_token' | 'subscription_required'
 *   | 'invalid_transaction' | 'outdated_transaction' | 'owned_by_another_account' | 'moved_too_often' | 'invalid_notice'
 *   | 'place_not_found' | 'place_moved' | 'place_limit' | 'duplicate_place'
 *   | 'invalid_plan' | 'plan_limit' | 'plan_not_found'
 *   | 'no_device' | 'invalid_pass' | 'provider_failed' | 'database_unavailable' | 'internal'} ErrorCode
 */

export {};
