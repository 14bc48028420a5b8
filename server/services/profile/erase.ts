/** The profile's part in deleting an account. */
export { emptyProfile as eraseProfile } from '../../database/queries/profile';
