const {createScratchDatabase} = require('../../dev/database');

module.exports = async () => {
  process.env.TEST_DATABASE_URL = await createScratchDatabase();
};
