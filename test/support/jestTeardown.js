const {dropDatabase} = require('../../dev/database');

module.exports = () => dropDatabase(process.env.TEST_DATABASE_URL);
