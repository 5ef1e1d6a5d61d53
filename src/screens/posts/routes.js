/** @type {import('../../navigation/routes').Route[]} */
export default [];
